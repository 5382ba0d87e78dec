/**
 * One line for each request. It names the route's pattern and never the address, since paths and
 * queries carry signed links and search words. No header or body is logged either.
 */
export const requestLog = (log) => (request, response, next) => {
  const start = performance.now();
  response.on('close', () =>
    log.info(
      {
        method: request.method,
        route: request.route?.path,
        status: response.headersSent ? response.statusCode : undefined,
        ms: Math.round(performance.now() - start),
      },
      response.writableFinished ? 'answered' : 'cut short',
    ),
  );
  next();
};
