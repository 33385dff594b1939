import { Refusal } from '@campus/domain/contract/errors';
import { acceptsMessages, type ReportStatus } from '@campus/domain/rules/status';
import { isBlank } from '@campus/domain/rules/text';
import type { Page } from '@campus/domain/schemas/common';
import type { Message, newMessage } from '@campus/domain/schemas/report';
import type * as z from 'zod';
import type { MessageRow } from '../../database/tables';
import { newId } from '../../gateways/secrets';
import { findSentMessage, insertMessage, pageMessages } from '../../repository/messages';
import { mapPage, type PageRequest } from '../../repository/paging';
import { photosOfReports } from '../../repository/photos';
import { saveReport } from '../../repository/reports';
import type { Caller, Context } from '../context';
import { takeUpload } from './photos';
import { addNews } from './readMarks';
import { editReport, openReport, sideOf } from './reportAccess';
import { messageView } from './reportViews';

export async function listMessages(
  { db }: Context,
  caller: Caller,
  id: string,
  request: PageRequest,
): Promise<Page<Message>> {
  const access = await openReport(db, caller, id);
  const page = await pageMessages(db, id, request);
  const photos = await photosOfReports(db, [id]);
  return mapPage(page, (message) => messageView(access, message, photos));
}

export async function postMessage(
  context: Context,
  caller: Caller,
  id: string,
  input: z.output<typeof newMessage>,
): Promise<Message> {
  await context.throttle.spend('messages', caller.id);
  return editReport(context, caller, id, async (open) => {
    const { tx, report, org, now, announce } = open;
    const first = input.clientId && (await findSentMessage(tx, id, caller.id, input.clientId));
    if (first) return messageView(open, first, await photosOfReports(tx, [id]));
    if (!acceptsMessages(report.status as ReportStatus))
      throw new Refusal('wrong_status', 'This report is closed, so it takes no more messages.');

    const from = sideOf(open, input.fromDesk);
    const message: MessageRow = {
      id: newId(),
      reportId: id,
      authorId: caller.id,
      authorRole: from === 'desk' ? org.role : 'reporter',
      clientId: input.clientId ?? null,
      text: isBlank(input.text) ? '' : (input.text ?? ''),
      createdAt: now,
    };
    await insertMessage(tx, message);
    const target = { orgId: org.id, uploaderId: caller.id, reportId: id, messageId: message.id, position: 0 };
    const photos = input.fileRef ? [await takeUpload(tx, { ...target, id: input.fileRef })] : [];
    await saveReport(tx, report, { updatedAt: now });
    await addNews(tx, report, from === 'desk' ? 'reporter' : 'desk', 'reply', now);
    announce('message:new', { messageId: message.id, from });
    return messageView(open, { ...message, authorName: caller.displayName }, photos);
  });
}
