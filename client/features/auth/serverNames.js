const ADDRESS = /^(?:(https?):\/\/)?([a-z\d.-]+(?::\d{1,5})?)(?:[/?#].*)?$/;

// "suite.example" and any link into it both mean https://suite.example. Null for what is no address.
// Only ASCII and no "user@", so that the name on the screen is the server that is called.
export function serverUrlIn(text = '') {
  const [, scheme = 'https', host] = ADDRESS.exec(String(text).trim().toLowerCase()) ?? [];
  return host ? `${scheme}://${host}` : null;
}

export const nameOfServer = (url) => url.replace('https://', '');
