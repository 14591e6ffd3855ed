const LISTEN_URL = /Firestore\/Listen/;

/** Leaves the page's reads of `collection` unanswered. */
export function holdReads(page, collection) {
  return page.route(LISTEN_URL, async (route) => {
    if (!route.request().postData()?.includes(collection)) await route.continue();
  });
}

/** Makes the page's reads of `collection` fail, by renaming it to one that no rule allows. */
export function failReads(page, collection) {
  return page.route(LISTEN_URL, (route) =>
    route.continue({ postData: route.request().postData()?.replaceAll(collection, 'unknown') }),
  );
}
