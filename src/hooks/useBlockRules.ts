import {
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  createBlockRule,
  deleteBlockRule,
  listBlockRules,
  type BlockRule,
  type BlockRuleInput,
} from '@/cloudflare/accessRules';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';
import { useUndoableWrite } from './useUndoableWrite';
import type { Write } from './useWrite';

function getBlockRulesKey(credentialId: string, zoneId: string): QueryKey {
  return [credentialId, 'block-rules', zoneId];
}

export function useBlockRules(zoneId: string): UseQueryResult<BlockRule[]> {
  const { credential, client } = useSession();
  return useQuery({
    queryKey: getBlockRulesKey(credential.id, zoneId),
    queryFn: ({ signal }) => listBlockRules(client, zoneId, signal),
  });
}

export function useBlockRuleWrites(zoneId: string): {
  blockAddress: Write<BlockRuleInput>;
  unblockAddress: Write<BlockRule>;
} {
  const { credential, client } = useSession();
  const { queryCache } = useRuntime();
  const queryKey = getBlockRulesKey(credential.id, zoneId);

  async function addRule(
    input: BlockRuleInput,
  ): ReturnType<typeof createBlockRule> {
    const outcome = await createBlockRule(client, zoneId, input);
    await queryCache.updateData<BlockRule[]>(queryKey, rules => [
      outcome.rule,
      ...rules.filter(({ id }) => id !== outcome.rule.id),
    ]);
    return outcome;
  }

  async function removeRule(rule: BlockRule): Promise<void> {
    await deleteBlockRule(client, zoneId, rule.id);
    await queryCache.updateData<BlockRule[]>(queryKey, rules =>
      rules.filter(({ id }) => id !== rule.id),
    );
  }

  const blockAddress = useUndoableWrite(
    queryKey,
    async (input: BlockRuleInput) => {
      const { rule, isNew } = await addRule(input);
      return isNew
        ? { message: `Blocked ${rule.address}`, undo: () => removeRule(rule) }
        : { message: `${rule.address} was already blocked` };
    },
  );

  const unblockAddress = useUndoableWrite(queryKey, async (rule: BlockRule) => {
    await removeRule(rule);
    return { message: `Unblocked ${rule.address}`, undo: () => addRule(rule) };
  });

  return { blockAddress, unblockAddress };
}
