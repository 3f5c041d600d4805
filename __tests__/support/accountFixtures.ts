import type { ComputeKind } from '@/cloudflare/compute';
import { getProjects } from '@dev/fake-cloudflare/fixtures/pages';
import { getWorkers } from '@dev/fake-cloudflare/fixtures/workers';
import { cloudflare } from './fakeCloudflare';

function getByName<Item extends { name: string }>(items: Item[], name: string) {
  const item = items.find(candidate => candidate.name === name);
  if (!item) throw new Error(`The fixtures have no item named ${name}`);
  return item;
}

export function getFakeAccount(name = 'Northwind') {
  return getByName(cloudflare.state.accounts, name);
}

export function getFakeWorker(name: string) {
  return getByName(getWorkers(getFakeAccount()), name);
}

export function getFakeProject(name: string) {
  return getByName(getProjects(getFakeAccount()), name);
}

export function getFakeDeployment(projectName: string, messagePrefix: string) {
  const deployment = getFakeProject(projectName).deployments.find(
    ({ message }) => message.startsWith(messagePrefix),
  );
  if (!deployment)
    throw new Error(
      `Project ${projectName} has no deployment whose message starts with ${messagePrefix}`,
    );
  return deployment;
}

export function getDeploymentUrl(projectName: string, messagePrefix: string) {
  const { id } = getFakeDeployment(projectName, messagePrefix);
  return `/compute/pages-deployment?name=${projectName}&deploymentId=${id}`;
}

/** Refers to a Worker or Pages project of the Northwind account. */
export function buildReference(kind: ComputeKind, name: string) {
  return { accountId: getFakeAccount().id, kind, name };
}
