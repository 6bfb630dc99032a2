import helmet from 'helmet';

export function securityHeaders({ publicUrl }) {
  const isHttps = publicUrl.startsWith('https:');
  return helmet({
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
}
