import { i18n } from '@/config/i18n';
import { copyText } from '@/platform/clipboard';
import { shareLink } from '@/platform/links';
import { toast } from '@/store';

export async function copy(text) {
  await copyText(text);
  toast(i18n.t('copied'));
}

export async function shareOrCopy(url) {
  if (!(await shareLink(url))) await copy(url);
}
