import { foldText } from '../text.js';
import { listTrades } from '../trades.js';

const MAX_SUGGESTION_COUNT = 8;

/** Returns the services of `jobs`, most used first, then the typical ones of `tradeIds`. */
export const listKnownServices = (jobs, tradeIds) => {
  const jobCounts = new Map();
  for (const { service } of jobs) {
    jobCounts.set(service, (jobCounts.get(service) ?? 0) + 1);
  }
  const usedServices = [...jobCounts.keys()]
    .filter(Boolean)
    .sort((first, second) => jobCounts.get(second) - jobCounts.get(first));
  const typicalServices = listTrades(tradeIds).flatMap(trade => trade.services);
  return [...new Set([...usedServices, ...typicalServices])];
};

export const suggestServices = (services, text) => {
  const query = foldText(text.trim());
  return services
    .filter(service => foldText(service).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
};
