// A phone has no content security policy, so zod keeps its defaults. See validation.web.js.
