import { createContext, useContext } from "react";
import type { Services } from "../services";

export const ServicesContext = createContext({} as Services);

export function useServices(): Services {
  return useContext(ServicesContext);
}
