import {
  PRODUCTION_BRANCH,
  type FakeDeployment,
  type FakeProject,
} from '../fixtures/pages';
import { FIXTURE_TIME } from '../fixtures/records';
import {
  createStableUuid,
  formatTimestamp,
  getZoneName,
} from '../fixtures/values';
import { createStableId } from '../random';
import { findLiveDeployment, getStages } from './buildProgress';

const DEFAULT_CONFIG = {
  always_use_latest_compatibility_date: false,
  build_image_major_version: 3,
  compatibility_date: '2026-11-02',
  compatibility_flags: [],
  env_vars: null,
  fail_open: true,
  usage_model: 'standard',
};

function toWireBuildConfig({ isDirectUpload }: FakeProject): object {
  return {
    build_command: isDirectUpload ? null : 'npm run build',
    destination_dir: isDirectUpload ? null : 'dist',
    root_dir: isDirectUpload ? null : '',
    web_analytics_tag: null,
    web_analytics_token: null,
  };
}

function toWireSource({ owner, name }: FakeProject): object {
  return {
    type: 'github',
    config: {
      owner,
      owner_id: createStableId(owner),
      repo_name: name,
      repo_id: createStableId(name),
      production_branch: PRODUCTION_BRANCH,
      deployments_enabled: true,
      production_deployments_enabled: true,
      pr_comments_enabled: true,
      preview_deployment_setting: 'all',
      preview_branch_includes: ['*'],
      preview_branch_excludes: [],
      path_includes: ['*'],
      path_excludes: [],
    },
  };
}

export function toWireDeployment(
  project: FakeProject,
  deployment: FakeDeployment,
): object {
  const { id, branch, commitHash, message, createdAt } = deployment;
  const shortId = id.slice(0, 8);
  const stages = getStages(deployment);
  return {
    id,
    short_id: shortId,
    project_id: createStableUuid(project.name),
    project_name: project.name,
    environment: branch === PRODUCTION_BRANCH ? 'production' : 'preview',
    url: `https://${shortId}.${project.name}.pages.dev`,
    aliases: null,
    created_on: formatTimestamp(createdAt),
    modified_on: formatTimestamp(createdAt),
    is_skipped: false,
    stages,
    latest_stage: stages.findLast(stage => stage.status !== 'idle'),
    deployment_trigger: {
      type: project.isDirectUpload ? 'ad_hoc' : 'github:push',
      metadata: {
        branch,
        commit_hash: commitHash,
        commit_message: message,
        commit_dirty: false,
      },
    },
    env_vars: null,
    build_config: toWireBuildConfig(project),
    source: toWireSource(project),
  };
}

export function toWireProject(project: FakeProject): object {
  const [latestDeployment] = project.deployments;
  const liveDeployment = findLiveDeployment(project);
  const subdomain = `${project.name}.pages.dev`;
  return {
    id: createStableUuid(project.name),
    name: project.name,
    subdomain,
    domains: [subdomain, ...Object.keys(project.domains ?? {})],
    created_on: FIXTURE_TIME,
    production_branch: PRODUCTION_BRANCH,
    production_script_name: `pages-worker--${project.name}-production`,
    preview_script_name: `pages-worker--${project.name}-preview`,
    framework: '',
    framework_version: '',
    uses_functions: project.productionConfig !== undefined,
    source: project.isDirectUpload ? undefined : toWireSource(project),
    build_config: toWireBuildConfig(project),
    deployment_configs: {
      production: { ...DEFAULT_CONFIG, ...project.productionConfig },
      preview: DEFAULT_CONFIG,
    },
    latest_deployment: latestDeployment
      ? toWireDeployment(project, latestDeployment)
      : null,
    canonical_deployment: liveDeployment
      ? toWireDeployment(project, liveDeployment)
      : null,
  };
}

export function toWireDomain(name: string, status: string): object {
  const checkStatus = status === 'active' ? 'active' : 'pending';
  return {
    id: createStableUuid(name),
    domain_id: createStableUuid(name),
    name,
    status,
    certificate_authority: 'google',
    created_on: FIXTURE_TIME,
    validation_data: { method: 'http', status: checkStatus },
    verification_data: { status: checkStatus },
    zone_tag: createStableId(getZoneName(name)),
  };
}
