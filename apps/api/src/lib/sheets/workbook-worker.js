// A worker thread's entry point. It is JavaScript because Node 20 doesn't apply the tsx loader to worker threads.
import { parentPort, workerData } from "node:worker_threads";
import readSheets from "read-excel-file/universal";

const sheets = await readSheets(new Blob([workerData]));

parentPort.postMessage(
  sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .map((values, index) => ({ row: index + 1, values }))
      .filter(({ values }) => values.some((value) => value !== null)),
  })),
);
