import type { Plugin } from 'vite';

/** Adds the content security policy to the built page. The dev server needs inline scripts, so it has none. */
export function createSecurityPolicyPlugin(apiUrl: string): Plugin {
  const apiOrigin = new URL(apiUrl).origin;
  const directives = [
    "default-src 'self'",
    `connect-src 'self' ${apiOrigin} ${apiOrigin.replace(/^http/, 'ws')}`,
    // Apple's script is requested only after the user picks Sign in with Apple.
    "script-src 'self' https://appleid.cdn-apple.com",
    // react-native-web inserts its style sheet at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data:",
    "base-uri 'none'",
    "form-action 'none'",
    "object-src 'none'",
  ];

  return {
    name: 'content-security-policy',
    apply: 'build',
    transformIndexHtml: () => [
      {
        tag: 'meta',
        attrs: {
          'http-equiv': 'Content-Security-Policy',
          content: directives.join('; '),
        },
      },
    ],
  };
}
