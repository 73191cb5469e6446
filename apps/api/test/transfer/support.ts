import { foundAcademy } from "../../../../dev/harness/person";

export function createImportClient(admin) {
  async function previewFile(kind, file, query = {}) {
    const options = { bytes: Buffer.from(file), timeoutMs: 60_000 };
    return (await admin.call("importSheet", { params: { kind }, query }, options)).item;
  }
  function commitFile(kind, file, query = {}) {
    return previewFile(kind, file, { ...query, commit: "true" });
  }
  function getCommitError(kind, file, query = {}) {
    return commitFile(kind, file, query).then(
      () => Promise.reject(new Error(`Expected the ${kind} commit to be rejected`)),
      (error) => error,
    );
  }
  async function listMembers(role) {
    return (await admin.call("listMembers", {})).items.filter((member) => member.role === role);
  }
  return { admin, previewFile, commitFile, getCommitError, listMembers };
}

export const createEmptyAcademy = async (server) => createImportClient(await foundAcademy(server.url));

export const getTotals = ({ totals }) => totals.map(({ count, noun, outcome }) => `${count} ${noun} ${outcome}`).sort();
export const getProblems = ({ problems }) => problems.map(({ message }) => message);
