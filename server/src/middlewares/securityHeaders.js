import helmet from 'helmet';

export function securityHeaders({ publicUrl }) {
  const isHttps = publicUrl.startsWith('https:');
  const forPages = helmet({
    strictTransportSecurity: isHttps,
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        frameSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        // The pay page's form is redirected to the provider's checkout.
        formAction: null,
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  });
  // The API answers only JSON and downloads, for which the other headers mean nothing.
  const forApi = helmet.xContentTypeOptions();
  return (req, res, next) => (req.url.startsWith('/api/') ? forApi : forPages)(req, res, next);
}
