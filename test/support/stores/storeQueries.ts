import { FAKE_ROOT_URIS } from '../../../dev/fakes/createFakeFileServices';
import { iterateOutline } from '../../../src/domain/iterateOutline';
import { getChildIds } from '../../../src/domain/nodeTree';
import { getNodeKeywords } from '../../../src/domain/notebook';

export function getNotebook(app) {
  return app.tree.getState().notebook;
}

export function findNode(app, nodeId) {
  return getNotebook(app).tree.nodesById.get(nodeId);
}

/** Every node in displayed order, with its depth, keyword names and image bytes. */
export function listRows(app) {
  const notebook = getNotebook(app);
  const entries = iterateOutline(notebook.tree, getChildIds(notebook.tree, null), () => true);
  return Array.from(entries, ({ node: { imagePath, ...fields }, depth }) => ({
    ...fields,
    depth,
    keywordNames: getNodeKeywords(notebook, fields.id).map(({ name }) => name),
    imageBytes:
      imagePath && app.device.disk.filesByUri.get(app.services.documentFiles.getUri(imagePath)),
  }));
}

/** Titles indented by two spaces for each level. */
export function listTreeTitles(app) {
  return listRows(app).map(({ depth, title }) => '  '.repeat(depth) + title);
}

export function listDeletedBranches(app) {
  return [...getNotebook(app).deletedBranchesById.values()];
}

/** `directory` is a key of FAKE_ROOT_URIS with an optional subdirectory: "documents/images". */
export function listFileNames(app, directory) {
  const prefix = `${directory.replace(/^\w+/, (rootName) => FAKE_ROOT_URIS[rootName])}/`;
  return [...app.device.disk.filesByUri.keys()]
    .filter((uri) => uri.startsWith(prefix))
    .map((uri) => uri.slice(prefix.length));
}

export function getBackups(app) {
  return app.backups.getState().backups;
}

export function listBannerTitles(app) {
  return app.banners.getState().banners.map(({ title }) => title);
}

export function getLatestNotice(app) {
  return app.notices.getState().notices[0];
}
