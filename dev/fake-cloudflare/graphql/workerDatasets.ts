import { z } from 'zod';
import { formatTimeScalar, HOUR_MS } from '../fixtures/values';
import { getWorkers, type FakeWorker } from '../fixtures/workers';
import { getSeededFraction } from '../random';
import { GraphqlError, type AccountDatasets } from './dataset';

const BASE_ERROR_RATE = 0.0008;

const filterSchema = z.strictObject({
  scriptName: z.string(),
  datetime_geq: z.iso.datetime().transform(Date.parse),
  datetime_leq: z.iso.datetime().transform(Date.parse),
});

type Group = {
  dimensions?: { datetimeHour: string };
  sum: { requests: number; errors: number };
  /** In microseconds. */
  quantiles: { cpuTimeP50: number };
};

function buildHourGroup(worker: FakeWorker, hourStart: number): Group {
  const noise = getSeededFraction(`${worker.name} ${hourStart}`);
  const dailyCycle = Math.sin((hourStart / HOUR_MS / 24) * 2 * Math.PI);
  const requests = Math.round(
    worker.hourlyRequests * (0.9 + 0.35 * dailyCycle + 0.2 * noise),
  );
  const isAfterDeployment = hourStart + HOUR_MS > Date.now() - worker.ageMs;
  const errorRate =
    (isAfterDeployment && worker.liveErrorRate) || BASE_ERROR_RATE * 2 * noise;
  return {
    dimensions: { datetimeHour: formatTimeScalar(hourStart) },
    sum: { requests, errors: Math.round(requests * errorRate) },
    quantiles: { cpuTimeP50: Math.round(2100 + 900 * noise) },
  };
}

function mergeGroups(groups: Group[]): Group {
  const getTotal = (getValue: (group: Group) => number): number =>
    groups.reduce((total, group) => total + getValue(group), 0);
  return {
    sum: {
      requests: getTotal(group => group.sum.requests),
      errors: getTotal(group => group.sum.errors),
    },
    quantiles: {
      cpuTimeP50: getTotal(group => group.quantiles.cpuTimeP50) / groups.length,
    },
  };
}

export const WORKER_DATASETS: AccountDatasets = {
  workersInvocationsAdaptive(account, query) {
    const { data: filter, error } = filterSchema.safeParse(query.filter);
    if (error)
      throw new GraphqlError(`error parsing args: ${z.prettifyError(error)}`);
    const worker = getWorkers(account).find(
      ({ name }) => name === filter.scriptName,
    );
    if (!worker || worker.hourlyRequests === 0) return [];

    const groups: Group[] = [];
    const firstHour = Math.floor(filter.datetime_geq / HOUR_MS) * HOUR_MS;
    for (let time = firstHour; time <= filter.datetime_leq; time += HOUR_MS)
      groups.push(buildHourGroup(worker, time));
    return query.fieldNames.includes('datetimeHour')
      ? groups
      : [mergeGroups(groups)];
  },
};
