import type { FieldKind } from './fieldKinds';

export type RecordField = {
  /** `content` and `priority` are top-level properties of a record; `data.x` is a property of its `data`. */
  path: 'content' | 'priority' | `data.${string}`;
  label: string;
  kind: FieldKind;
  placeholder?: string;
  defaultValue?: string;
};

export type RecordTypeDefinition = {
  /** The heading of this type's group in the record list. */
  title: string;
  isProxiable?: boolean;
  /** An example for a type whose names follow a convention. */
  namePlaceholder?: string;
  /** In zone-file order. */
  fields: RecordField[];
};

/** Defines a field that is empty in a new record. */
export function defineField(
  path: RecordField['path'],
  label: string,
  kind: FieldKind,
  placeholder?: string,
): RecordField {
  return { path, label, kind, placeholder };
}

/** Defines a field that holds `defaultValue` in a new record. */
export function definePresetField(
  path: RecordField['path'],
  label: string,
  kind: FieldKind,
  defaultValue: string,
): RecordField {
  return { path, label, kind, defaultValue };
}
