function readLink(query) {
  return new URLSearchParams(query.slice(1)).get('link');
}

/** `/?link=<url>` launches the app from a deep link, and `#link=<url>` sends one to the running app. */
export const links = {
  getInitialUrl: async () => readLink(location.search),

  subscribe(listener) {
    function reportLink() {
      const url = readLink(location.hash);
      if (url) listener(url);
    }
    window.addEventListener('hashchange', reportLink);
    return () => window.removeEventListener('hashchange', reportLink);
  },
};
