import { useState } from 'react';
import {
  set,
  useForm,
  useWatch,
  type FieldErrors,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { getChangedProperties } from '@/dns/diff';
import type { Conflict } from '@/dns/rebase';
import {
  createEmptyForm,
  parseRecordForm,
  toRecordForm,
  type RecordForm,
} from '@/dns/recordForm';
import type {
  DnsRecord,
  DnsRecordInput,
  RecordChange,
  ZoneReference,
} from '@/dns/types';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { RecordConflictError, useRecordWrite } from '@/hooks/useDnsWrites';
import { pickProperties } from '@/lib/collections';
import { getErrorMessage } from '@/lib/errors';
import { getErrorPath } from './getErrorPath';

type RecordEditorState = {
  form: UseFormReturn<RecordForm>;
  /** The version that the edit starts from. Undefined for a new record. */
  original: DnsRecord | undefined;
  /** What Save would send. Undefined while the form is invalid or equals `original`. */
  change: RecordChange | undefined;
  conflict: Conflict | undefined;
  formError: string | undefined;
  isPending: boolean;
  saveRecord: () => Promise<void>;
  deleteRecord: (record: DnsRecord) => Promise<boolean>;
  /** Continues from Cloudflare's current version, with or without the user's edits. */
  resolveConflict: (keepsEdits: boolean) => void;
  closeEditor: () => void;
};

function createResolver(
  zone: ZoneReference,
  original: DnsRecord | undefined,
): Resolver<RecordForm> {
  return values => {
    const result = parseRecordForm(values, zone, original);
    if (result.isValid) return { values, errors: {} };
    const errors: FieldErrors<RecordForm> = {};
    for (const { path, message } of result.errors)
      set(errors, path, { type: 'validate', message });
    return { values: {}, errors };
  };
}

function buildChange(
  before: DnsRecord | undefined,
  after: DnsRecordInput,
): RecordChange | undefined {
  if (!before) return { kind: 'create', after };
  return getChangedProperties(before, after).length > 0
    ? { kind: 'update', before, after }
    : undefined;
}

export function useRecordEditor(
  zone: ZoneReference,
  record: DnsRecord | undefined,
): RecordEditorState {
  const [original, setOriginal] = useState(record);
  const [conflict, setConflict] = useState<Conflict>();
  const [formError, setFormError] = useState<string>();
  // A record that was deleted elsewhere is added again with its tags and settings.
  const baseRecord = original ?? record;

  const form = useForm<RecordForm>({
    defaultValues: record
      ? toRecordForm(record, zone.name)
      : createEmptyForm('A'),
    resolver: createResolver(zone, baseRecord),
  });
  const values = useWatch({
    control: form.control,
    compute: (formValues: RecordForm) => formValues,
  });
  const result = parseRecordForm(values, zone, baseRecord);
  const change = result.isValid
    ? buildChange(original, result.record)
    : undefined;

  const pristineValues = original
    ? toRecordForm(original, zone.name)
    : createEmptyForm(values.type);
  const closeEditor = useDiscardGuard(
    JSON.stringify(values) !== JSON.stringify(pristineValues),
  );

  const write = useRecordWrite(error => {
    const path = getErrorPath(error, values.type);
    if (error instanceof RecordConflictError) setConflict(error.conflict);
    else if (path) form.setError(path, { message: getErrorMessage(error) });
    else setFormError(getErrorMessage(error));
  });

  function applyChange(nextChange: RecordChange): Promise<boolean> {
    setFormError(undefined);
    return write.run({ ...nextChange, zone });
  }

  function resolveConflict(keepsEdits: boolean): void {
    const current = conflict?.current;
    if (current) {
      const edits =
        keepsEdits && change?.kind === 'update'
          ? pickProperties(
              change.after,
              getChangedProperties(change.before, change.after),
            )
          : {};
      form.reset(toRecordForm({ ...current, ...edits }, zone.name));
    }
    setOriginal(current);
    setConflict(undefined);
  }

  return {
    form,
    original,
    change,
    conflict,
    formError,
    isPending: write.isPending,
    saveRecord: form.handleSubmit(async () => {
      if (!change || (await applyChange(change))) closeEditor();
    }),
    deleteRecord: before => applyChange({ kind: 'delete', before }),
    resolveConflict,
    closeEditor,
  };
}
