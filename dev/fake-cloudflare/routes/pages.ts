import { randomUUID } from 'node:crypto';
import { Router, type Request } from 'express';
import { authorizeAccount } from '../access';
import { ApiError, getPage, getQueryText, sendResult } from '../envelope';
import {
  getProjects,
  type FakeDeployment,
  type FakeProject,
} from '../fixtures/pages';
import {
  findLiveDeployment,
  getLogEntries,
  isSuccessfulInProduction,
} from '../pages/buildProgress';
import {
  toWireDeployment,
  toWireDomain,
  toWireProject,
} from '../pages/wireFormat';
import type { FakeState } from '../state';

const PROJECTS_PATH = '/accounts/:accountId/pages/projects';
const PROJECT_PATH = `${PROJECTS_PATH}/:name`;
const DEPLOYMENT_PATH = `${PROJECT_PATH}/deployments/:deploymentId`;

const PROJECT_PAGE_SIZES = { minimum: 1, maximum: 10, default: 10 };
const DEPLOYMENT_PAGE_SIZES = { minimum: 1, maximum: 25, default: 25 };
const DOMAIN_PAGE_SIZES = { minimum: 1, maximum: 25, default: 20 };

const RETRY_STAGE_SECONDS = [4, 3, 4, 30, 4];

function getDeployment(project: FakeProject, request: Request): FakeDeployment {
  const deployment = project.deployments.find(
    ({ id }) => id === request.params.deploymentId,
  );
  if (!deployment) throw new ApiError(404, 8000009, 'Deployment not found.');
  return deployment;
}

export function createPagesRouter(state: FakeState): Router {
  const router = Router();

  function authorizeProject(
    request: Request,
    scope = 'page.read',
  ): FakeProject {
    const project = getProjects(authorizeAccount(state, request, scope)).find(
      ({ name }) => name === request.params.name,
    );
    if (!project) throw new ApiError(404, 8000007, 'Project not found.');
    return project;
  }

  router.get(PROJECTS_PATH, (request, response) => {
    const projects = getProjects(authorizeAccount(state, request, 'page.read'));
    if (Number(getQueryText(request, 'per_page')) > PROJECT_PAGE_SIZES.maximum)
      throw new ApiError(400, 8000024, 'Invalid list options provided.');
    const { pageItems, pageInfo } = getPage(
      request,
      projects,
      PROJECT_PAGE_SIZES,
    );
    sendResult(response, pageItems.map(toWireProject), pageInfo);
  });

  router.get(PROJECT_PATH, (request, response) => {
    sendResult(response, toWireProject(authorizeProject(request)));
  });

  router.get(`${PROJECT_PATH}/domains`, (request, response) => {
    const domains = Object.entries(authorizeProject(request).domains ?? {}).map(
      ([name, status]) => toWireDomain(name, status),
    );
    const { pageItems, pageInfo } = getPage(
      request,
      domains,
      DOMAIN_PAGE_SIZES,
    );
    sendResult(response, pageItems, pageInfo);
  });

  router.get(`${PROJECT_PATH}/deployments`, (request, response) => {
    const project = authorizeProject(request);
    const { pageItems, pageInfo } = getPage(
      request,
      project.deployments,
      DEPLOYMENT_PAGE_SIZES,
    );
    sendResult(
      response,
      pageItems.map(deployment => toWireDeployment(project, deployment)),
      pageInfo,
    );
  });

  router.get(DEPLOYMENT_PATH, (request, response) => {
    const project = authorizeProject(request);
    sendResult(
      response,
      toWireDeployment(project, getDeployment(project, request)),
    );
  });

  router.get(`${DEPLOYMENT_PATH}/history/logs`, (request, response) => {
    const project = authorizeProject(request);
    const deployment = getDeployment(project, request);
    const data = project.isDirectUpload ? [] : getLogEntries(deployment);
    sendResult(response, {
      total: data.length,
      includes_container_logs: true,
      data,
    });
  });

  router.post(`${DEPLOYMENT_PATH}/retry`, (request, response) => {
    const project = authorizeProject(request, 'page.write');
    const { message, branch, commitHash } = getDeployment(project, request);
    if (project.isDirectUpload)
      throw new ApiError(400, 8000000, 'A direct upload cannot be retried.');
    const deployment = {
      id: randomUUID(),
      message,
      branch,
      commitHash,
      createdAt: Date.now(),
      stageSeconds: RETRY_STAGE_SECONDS,
    };
    project.deployments.unshift(deployment);
    sendResult(response, toWireDeployment(project, deployment));
  });

  router.post(`${DEPLOYMENT_PATH}/rollback`, (request, response) => {
    const project = authorizeProject(request, 'page.write');
    const deployment = getDeployment(project, request);
    if (!isSuccessfulInProduction(deployment))
      throw new ApiError(
        400,
        8000000,
        'Only a successful production deployment can be rolled back to.',
      );
    if (deployment === findLiveDeployment(project))
      throw new ApiError(400, 8000000, 'This deployment is already live.');
    deployment.restoredAt = Date.now();
    sendResult(response, toWireDeployment(project, deployment));
  });

  return router;
}
