import type { Child, ProgressRecord, SyncReply } from '@story/core';
import { progressRecordSchema } from '@story/core/schemas';
import { z, type ZodError } from 'zod';
import { NO_SUCH_CHILD } from '../family/children.ts';

const MAX_PROBLEMS_NAMED = 3;

const recordSchema = z.compile(progressRecordSchema);

interface CheckedRecords {
  accepted: ProgressRecord[];
  rejected: SyncReply['rejected'];
}

export function checkRecords(sent: unknown[], children: Child[]): CheckedRecords {
  const checked: CheckedRecords = { accepted: [], rejected: [] };
  for (const [index, candidate] of sent.entries()) {
    const parsed = recordSchema.safeParse(candidate);
    if (!parsed.success) {
      checked.rejected.push({ index, reason: describeProblems(parsed.error) });
      continue;
    }
    const record = parsed.data;
    if (children.some(({ id }) => id === record.childId)) checked.accepted.push(record);
    else checked.rejected.push({ index, reason: NO_SUCH_CHILD });
  }
  return checked;
}

function describeProblems({ issues }: ZodError): string {
  return issues
    .slice(0, MAX_PROBLEMS_NAMED)
    .map(({ path, message }) => `${['record', ...path].join('/')}: ${message}`)
    .join(', ');
}
