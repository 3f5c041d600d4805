import {
  Kind,
  valueFromASTUntyped,
  type FieldNode,
  type SelectionSetNode,
} from 'graphql';
import { GraphqlError } from './dataset';

function getSelectedFields(node: {
  selectionSet?: SelectionSetNode;
}): FieldNode[] {
  return (
    node.selectionSet?.selections.filter(
      selection => selection.kind === Kind.FIELD,
    ) ?? []
  );
}

export function getArguments(
  field: FieldNode,
  variables: Record<string, unknown>,
): Record<string, unknown> {
  return Object.fromEntries(
    (field.arguments ?? []).map(({ name, value }) => [
      name.value,
      valueFromASTUntyped(value, variables),
    ]),
  );
}

export function listFieldNames(node: FieldNode): string[] {
  return getSelectedFields(node).flatMap(field => [
    field.name.value,
    ...listFieldNames(field),
  ]);
}

/** Builds an object with one property per selected field of `node`, under its alias. */
export function resolveFields(
  node: { selectionSet?: SelectionSetNode },
  resolveField: (field: FieldNode) => unknown,
): object {
  return Object.fromEntries(
    getSelectedFields(node).map(field => [
      (field.alias ?? field.name).value,
      resolveField(field),
    ]),
  );
}

/** Keeps the parts of `value` that `node` selects. */
export function projectValue(value: unknown, node: FieldNode): unknown {
  if (Array.isArray(value)) return value.map(item => projectValue(item, node));
  if (typeof value !== 'object' || value === null) return value;
  return resolveFields(node, field => {
    if (!(field.name.value in value))
      throw new GraphqlError(`unknown field "${field.name.value}"`);
    return projectValue(Reflect.get(value, field.name.value), field);
  });
}
