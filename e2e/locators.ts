const getByExactName = (scope, role, name) => scope.getByRole(role, { name, exact: true });

export const getButton = (scope, name) => getByExactName(scope, 'button', name);
export const getRadio = (scope, name) => getByExactName(scope, 'radio', name);
export const getCheckbox = (scope, name) => getByExactName(scope, 'checkbox', name);
export const getGroup = (scope, name) => getByExactName(scope, 'group', name);
export const getHeading = (scope, name) => getByExactName(scope, 'heading', name);

/** The first inline notice or toast that contains `text`. Role queries skip inactive tabs. */
export const getNotice = (page, text) =>
  page.getByRole('status').or(page.getByRole('alert')).filter({ hasText: text }).first();

export const getCourtTiles = (page) => getGroup(page, /^(Court|Bench)$/).getByRole('button');

export const getCourtTile = (page, name) =>
  getGroup(page, /^(Court|Bench)$/).getByRole('button', { name });

export const getResultRows = (page) =>
  getGroup(page, 'Results').getByRole('button', { name: / cr/ });
