import helmet, { contentSecurityPolicy } from 'helmet';

const [SELF, NONE] = ["'self'", "'none'"];

// React Native for Web, the editor and the text pages all write their styles inline.
const NO_SCRIPTS = {
  defaultSrc: [NONE],
  baseUri: [NONE],
  frameAncestors: [NONE],
  formAction: [SELF],
  imgSrc: [SELF],
  styleSrc: [SELF, "'unsafe-inline'"],
};

/** For every answer. A school may serve plain http on its own network, so nothing there asks for https. */
export function securityHeaders({ publicUrl }) {
  const isHttps = publicUrl.startsWith('https:');
  return helmet({
    contentSecurityPolicy: { useDefaults: false, directives: NO_SCRIPTS },
    // The operator's other subdomains are not ours to bind.
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps,
    xFrameOptions: { action: 'deny' },
    // No cookie opens a file, and the editor's sandboxed frame has no origin to allow.
    crossOriginResourcePolicy: false,
    // These protect nothing in a browser that can run the app, and every answer would carry them.
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
}

/** `scriptHashes()` names the inline scripts that may run, which is the editor's alone. */
export const webAppPolicy = ({ publicUrl }, scriptHashes) =>
  contentSecurityPolicy({
    useDefaults: false,
    directives: {
      ...NO_SCRIPTS,
      scriptSrc: [SELF, scriptHashes],
      // Safari before 15.4 does not count a WebSocket as 'self'.
      connectSrc: [SELF, publicUrl.replace(/^http/, 'ws'), 'blob:'],
      imgSrc: [SELF, 'blob:', 'data:'],
      mediaSrc: [SELF, 'blob:'],
      fontSrc: [SELF],
      manifestSrc: [SELF],
      // A workshop's page may be on any host.
      frameSrc: ['https:'],
    },
  });
