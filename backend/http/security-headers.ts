import helmet from 'helmet';

type NodeMiddleware = ReturnType<typeof helmet>;

export function securityHeaders(publicUrl: string): NodeMiddleware {
  const overTls = publicUrl.startsWith('https:');
  const standard = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles at run time, and photos are shown from memory.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: overTls && { includeSubDomains: false },
    crossOriginOpenerPolicy: overTls,
    originAgentCluster: overTls,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  return (request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    standard(request, response, next);
  };
}
