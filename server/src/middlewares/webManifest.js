import { APP_NAME } from '#domain/brand.js';

const icon = (name, size, purpose) => ({ src: `/${name}.png`, sizes: `${size}x${size}`, type: 'image/png', purpose });

// What lets a browser install the web app. It is written here, so that the app's name stays in one place.
export const WEB_MANIFEST = {
  id: '/',
  name: APP_NAME,
  short_name: APP_NAME,
  start_url: '/',
  display: 'standalone',
  background_color: '#ffffff',
  theme_color: '#ffffff',
  icons: [icon('icon-192', 192, 'any'), icon('icon-512', 512, 'any'), icon('icon-maskable', 512, 'maskable')],
};
