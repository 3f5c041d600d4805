import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Binding, ComputeReference } from '@/cloudflare/compute';
import type { PagesEnvironment } from '@/cloudflare/pagesDeployments';
import { Card, CardBlock } from '@/components/Card';
import { QueryState } from '@/components/QueryState';
import { Skeleton, SkeletonBar } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useVariableValues } from '@/hooks/useVariableValues';
import { groupBindings, SECRETS_LABEL, VARIABLES_LABEL } from './bindingGroups';
import { EmptyRow } from './ValueRows';

type OwnerProps = { owner: ComputeReference; environment?: PagesEnvironment };

type Props = OwnerProps & { bindings: Binding[] };

function BindingLine({
  name,
  value,
}: {
  name: string;
  value?: string;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4">
      <Text selectable variant="mono" className="shrink">
        {name}
      </Text>
      <Text selectable variant="mono" color="muted" className="shrink">
        {value}
      </Text>
    </View>
  );
}

/** Values are fetched only while this is mounted. */
function VariableLines({ owner, environment }: OwnerProps): ReactNode {
  const valuesQuery = useVariableValues(owner, environment);
  return (
    <QueryState
      query={valuesQuery}
      skeleton={
        <Skeleton>
          <SkeletonBar className="h-10" />
        </Skeleton>
      }
    >
      {values =>
        Object.entries(values).map(([name, value]) => (
          <BindingLine key={name} name={name} value={value} />
        ))
      }
    </QueryState>
  );
}

export function BindingsCard({ bindings, ...ownerProps }: Props): ReactNode {
  const [areValuesShown, setAreValuesShown] = useState(false);
  return (
    <Card>
      {bindings.length === 0 && <EmptyRow text="No bindings" />}
      {groupBindings(bindings).map(([label, group]) => (
        <CardBlock key={label} className="gap-1.5">
          <View className="flex-row items-center justify-between gap-3">
            <Text weight="semibold" className="shrink">
              {label}
            </Text>
            {label === VARIABLES_LABEL && (
              <TextButton
                label={areValuesShown ? 'Hide values' : 'Show values'}
                onPress={() => setAreValuesShown(!areValuesShown)}
              />
            )}
            {label === SECRETS_LABEL && (
              <Text variant="caption" color="muted" className="shrink">
                Values are never shown
              </Text>
            )}
          </View>
          {label === VARIABLES_LABEL && areValuesShown ? (
            <VariableLines {...ownerProps} />
          ) : (
            group.map(({ name, target }) => (
              <BindingLine key={name} name={name} value={target} />
            ))
          )}
        </CardBlock>
      ))}
    </Card>
  );
}
