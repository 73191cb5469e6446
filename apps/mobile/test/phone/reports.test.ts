import { Unreachable } from "../../services/sync/syncService";
import { fetchReport } from "../../store/reports";
import { api, launchApp } from "./support/chatApp";

test("a truncated report body is a connection failure", async () => {
  api.getGroupReport = async () => ({ text: async () => "<html><head></head><body><h1>Term rep" });
  const { store } = await launchApp();
  const report = store.dispatch(fetchReport({ group: "Juniors" }, { from: "2027-01-01", to: "2027-03-31" }));
  await expect(report).rejects.toBeInstanceOf(Unreachable);
});
