// Passes the OpenID Connect response in the URL fragment to the page that opened this popup.
const { hash, origin: appOrigin } = globalThis.location;
globalThis.opener?.postMessage(hash.slice(1), appOrigin);
