import clsx from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Plan, PlanId } from '@/billing/types';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { getPlanText, getSavingPercent, PLAN_NAMES } from './planText';

type Props = {
  plans: Plan[];
  selectedId: PlanId;
  onSelect: (planId: PlanId) => void;
};

export function PlanPicker({ plans, selectedId, onSelect }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label="Plan" className="gap-2">
      {plans.map(plan => {
        const isSelected = plan.id === selectedId;
        const savingPercent = getSavingPercent(plan, plans);
        return (
          <Pressable
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(plan.id)}
            className={clsx(
              'flex-row items-center gap-3 rounded-card border bg-surface px-3.5 py-[11px] active:opacity-70',
              isSelected ? 'border-primary' : 'border-border',
            )}
          >
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'primary' : 'muted'}
              size={22}
            />
            <View className="flex-1">
              <View className="flex-row flex-wrap items-center gap-x-2">
                <Text variant="label">{PLAN_NAMES[plan.id]}</Text>
                {savingPercent > 0 && (
                  <Badge label={`Save ${savingPercent}%`} color="primary" />
                )}
              </View>
              <Text variant="caption" color="muted">
                {getPlanText(plan).description}
              </Text>
            </View>
            <Text variant="label">{plan.displayPrice}</Text>
          </Pressable>
        );
      })}
    </View>
  );
}
