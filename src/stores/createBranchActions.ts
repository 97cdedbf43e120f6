import { getRemainingDays, type DeletedBranch } from '../domain/deletedBranch';
import { getNode, resolveFolderId } from '../domain/nodeTree';
import { planCopy } from '../domain/planCopy';
import { planDelete } from '../domain/planDelete';
import { planMove, planMoveUndo } from '../domain/planMove';
import { planRestore } from '../domain/planRestore';
import { mapInSlices } from '../domain/timeSlicer';
import type { FolderId, TreeNode } from '../domain/treeNode';
import { BRANCH_STRINGS } from '../strings/branchStrings';
import { formatFolderTitle } from '../strings/nodeStrings';
import type { CoreStores } from './createCoreStores';
import { replaceImagePaths } from './replaceImagePaths';

const MOVE_LABELS = { title: BRANCH_STRINGS.moving, failureMessage: BRANCH_STRINGS.moveFailed };

/** `nodeIds` are siblings, in displayed order. Each stands for its whole branch. */
export interface BranchActions {
  moveBranches: (nodeIds: readonly string[], targetId: FolderId) => Promise<void>;
  copyBranches: (nodeIds: readonly string[], targetId: FolderId) => Promise<void>;
  deleteBranches: (nodeIds: readonly string[]) => Promise<void>;
  restoreBranch: (branch: DeletedBranch) => Promise<void>;
  purgeBranches: (branches: readonly DeletedBranch[]) => void;
  purgeExpiredBranches: () => void;
}

export function createBranchActions({
  services,
  storage,
  tree,
  notices,
  operations,
}: CoreStores): BranchActions {
  const { documentFiles } = services;
  const { applyChange, applyPlannedChange } = tree.getState();
  const { runOperation } = operations.getState();

  // The copy of a node whose file is missing shows the same placeholder as its original.
  async function copyImage(imagePath: string): Promise<string> {
    if (!documentFiles.hasFile(imagePath)) return imagePath;
    return storage.imageFiles.addImageCopy(documentFiles.getUri(imagePath));
  }

  function undoMove(nodesBeforeMove: readonly TreeNode[]): void {
    void runOperation(MOVE_LABELS, ({ slicer }) =>
      applyPlannedChange(slicer, async (notebook) => ({
        saved: { nodes: await planMoveUndo(notebook.tree, nodesBeforeMove, slicer) },
      })),
    );
  }

  async function restoreBranches(branchIds: readonly string[]): Promise<boolean> {
    const labels = {
      title: BRANCH_STRINGS.restoring,
      failureMessage: BRANCH_STRINGS.restoreFailed,
    };
    const change = await runOperation(labels, ({ slicer }) =>
      applyPlannedChange(slicer, (notebook) => {
        const branches = branchIds.flatMap(
          (branchId) => notebook.deletedBranchesById.get(branchId) ?? [],
        );
        return planRestore(notebook, branches, slicer);
      }),
    );
    return change !== null;
  }

  function purgeBranches(branches: readonly DeletedBranch[]): void {
    if (branches.length === 0) return;
    applyChange({ removed: { deletedBranches: branches.flatMap((branch) => branch.entries) } });
  }

  return {
    moveBranches: async (nodeIds, targetId) => {
      const change = await runOperation(MOVE_LABELS, ({ slicer }) =>
        applyPlannedChange(slicer, async (notebook) => ({
          nodesBeforeMove: await mapInSlices(nodeIds, slicer, (id) => getNode(notebook.tree, id)),
          saved: { nodes: await planMove(notebook.tree, nodeIds, targetId, slicer) },
        })),
      );
      if (change === null) return;
      const folderTitle = formatFolderTitle(tree.getState().notebook.tree, targetId);
      notices
        .getState()
        .offerUndo(BRANCH_STRINGS.formatMoved(folderTitle), () => undoMove(change.nodesBeforeMove));
    },

    copyBranches: async (nodeIds, targetId) => {
      const labels = { title: BRANCH_STRINGS.copying, failureMessage: BRANCH_STRINGS.copyFailed };
      const change = await runOperation(labels, (controls) =>
        storage.imageFiles.suspendCleanup(() =>
          applyPlannedChange(controls.slicer, async (notebook) => {
            const copies = await planCopy(notebook, nodeIds, targetId, controls.slicer);
            return { saved: await replaceImagePaths(copies, controls, copyImage) };
          }),
        ),
      );
      if (change === null) return;
      notices
        .getState()
        .showSuccess(
          BRANCH_STRINGS.formatCopied(formatFolderTitle(tree.getState().notebook.tree, targetId)),
        );
    },

    deleteBranches: async (nodeIds) => {
      const labels = {
        title: BRANCH_STRINGS.deleting,
        failureMessage: BRANCH_STRINGS.deleteFailed,
      };
      const change = await runOperation(labels, ({ slicer }) =>
        applyPlannedChange(slicer, (notebook) =>
          planDelete(notebook, nodeIds, new Date().toISOString(), slicer),
        ),
      );
      if (change === null) return;
      notices
        .getState()
        .offerUndo(
          BRANCH_STRINGS.formatDeleted(change.nodeCount),
          () => void restoreBranches(change.branchIds),
        );
    },

    restoreBranch: async ({ id, rootNode }) => {
      const nodeTree = tree.getState().notebook.tree;
      const folderTitle = formatFolderTitle(nodeTree, resolveFolderId(nodeTree, rootNode.parentId));
      if (await restoreBranches([id])) {
        notices.getState().showSuccess(BRANCH_STRINGS.formatRestored(folderTitle));
      }
    },

    purgeBranches,

    purgeExpiredBranches: () => {
      const branches = [...tree.getState().notebook.deletedBranchesById.values()];
      purgeBranches(branches.filter((branch) => getRemainingDays(branch, Date.now()) <= 0));
    },
  };
}
