import { getAthleteReport, getGroupReport, type TermReport } from "../services/report.service";
import { renderReport } from "../views/report/page";
import type { Http } from "./request";
import type { Router } from "./router";

async function sendReport(http: Http, report: Promise<TermReport>): Promise<Response> {
  return http.html(renderReport(await report), 200, { "Cache-Control": "no-store" });
}

export function reportRoutes({ on }: Router): void {
  on("getAthleteReport", (scope, { http, params, query }) =>
    sendReport(http, getAthleteReport(scope, params.id, query)),
  );
  on("getGroupReport", (scope, { http, query }) => sendReport(http, getGroupReport(scope, query.group, query)));
}
