import { ApiError, type CaptureFailure, type ErrorCode, MAX, OverfullError, PhotoError } from '@notebook/domain';
import type { PhotoFlaw } from '@notebook/domain/page-finder';
import { useCallback } from 'react';
import { MediaUnavailableError, UnreachableError } from '../data/services/errors.ts';
import { defineStrings } from './i18n.ts';

type Problem = ErrorCode | CaptureFailure | PhotoFlaw | `overfull-${OverfullError['part']}` | 'unreachable' | 'unknown';

/** Each names the cause and what to do next. */
export const useProblemStrings = defineStrings<Record<Problem, string>>('problems', {
  en: {
    unreachable: 'No connection to the server. Check your network and try again.',
    unknown: 'That did not work, and nothing was lost. Please try again.',
    'invalid-request': 'The server could not accept this. Check what you entered.',
    'invalid-phone': 'That is not a mobile number. Check it and try again.',
    'unsupported-phone': 'Codes cannot be sent to numbers in that country. Use another way to sign in.',
    'wrong-code': 'That code is incorrect. Check the message and try again.',
    'expired-code': 'That code has expired. Request a new one.',
    'invalid-token': 'The sign-in could not be confirmed. Please try again.',
    'invalid-receipt': 'The store did not confirm this purchase.',
    'signed-out': 'Your session has ended. Sign in again to continue.',
    'limit-scans': 'Today’s free scans are used up.',
    'limit-questions': 'The free notebook is full.',
    'limit-papers': 'The free plan has no room for another paper.',
    'premium-only': 'This needs Premium.',
    'invalid-url': 'The link to this file has expired. Please try again.',
    'not-found': 'This is no longer there. It may have been deleted on another phone.',
    'not-offered': 'This server does not offer that.',
    'photo-missing': 'The photo did not reach the server. Retry to send it again.',
    'purchase-in-use': 'This subscription belongs to another account. Sign in to that one to use it.',
    'purchase-pending': 'The store is still waiting for the payment.',
    'too-large': 'This is too large to send.',
    'too-many-requests': 'Too many tries. Wait a little and try again.',
    internal: 'The server had a problem, and nothing was lost. Please try again.',
    'service-unavailable': 'The service is unavailable right now. Please try again soon.',
    'storage-full': 'The server has no room right now. Your photo stays on this phone.',
    'not-an-image': 'This file is not a photo that can be opened. Choose another.',
    'truncated-image': 'Part of this photo’s file is missing. Take or save it again.',
    'heic-image': 'This photo is in HEIC format. Save it as a JPEG and try again.',
    'image-too-small': 'This photo is too small / blurry. Move closer and take it again.',
    'image-too-large': 'This photo is too large. Choose a smaller one.',
    'too-dark': 'It is too dark to read. No scan was used.',
    blank: 'No writing can be seen on it. No scan was used.',
    blurred: 'It is too blurred to read. No scan was used.',
    'nothing-readable': 'Nothing could be read on this photo.',
    'timed-out': 'Reading this photo took too long. It is safe, so you can retry.',
    'processing-error': 'This photo could not be read. It is safe, so you can retry.',
    'overfull-pieces': `Nothing was changed: a question holds up to ${MAX.pieces} pieces. Split some off first.`,
    'overfull-answerPictures': `Nothing was changed: a question holds up to ${MAX.pieces} answer pictures. Remove some first.`,
    'overfull-tags': `Nothing was changed: a question holds up to ${MAX.tags} knowledge points. Remove some first.`,
    'overfull-text': 'Nothing was changed: the text, answer or note would be too long. Shorten it first.',
  },
  zh: {
    unreachable: '连不上服务器，请检查网络后重试。',
    unknown: '操作没有成功，内容没有丢失，请再试一次。',
    'invalid-request': '服务器无法接受，请检查填写的内容。',
    'invalid-phone': '这不是有效的手机号，请检查后重试。',
    'unsupported-phone': '暂时无法向该国家或地区的号码发送验证码，请换一种方式登录。',
    'wrong-code': '验证码不正确，请核对短信后重试。',
    'expired-code': '验证码已失效，请重新获取。',
    'invalid-token': '无法确认这次登录，请再试一次。',
    'invalid-receipt': '应用商店没有确认这笔购买。',
    'signed-out': '登录已过期，请重新登录。',
    'limit-scans': '今天的免费拍照次数已用完。',
    'limit-questions': '免费错题本已存满。',
    'limit-papers': '免费版的试卷已存满。',
    'premium-only': '开通会员后可以使用。',
    'invalid-url': '文件链接已过期，请再试一次。',
    'not-found': '内容已不存在，可能已在另一台手机上删除。',
    'not-offered': '服务器没有开通这项服务。',
    'photo-missing': '照片没有传到服务器，重试即可再次上传。',
    'purchase-in-use': '这份订阅属于另一个账号，请登录该账号使用。',
    'purchase-pending': '应用商店仍在等待付款。',
    'too-large': '内容太大，无法发送。',
    'too-many-requests': '尝试次数太多，请稍后再试。',
    internal: '服务器出了点问题，内容没有丢失，请再试一次。',
    'service-unavailable': '服务暂时不可用，请稍后再试。',
    'storage-full': '服务器空间暂时不足，照片仍保存在这台手机上。',
    'not-an-image': '这个文件不是能打开的照片，请换一张。',
    'truncated-image': '照片文件不完整，请重新拍摄或保存。',
    'heic-image': '这张照片是 HEIC 格式，请存为 JPEG 后重试。',
    'image-too-small': '照片太小或太模糊，请靠近一些重拍。',
    'image-too-large': '照片太大，请换一张小一些的。',
    'too-dark': '照片太暗，看不清文字。未扣扫描次数。',
    blank: '照片上看不到文字。未扣扫描次数。',
    blurred: '照片太模糊，看不清文字。未扣扫描次数。',
    'nothing-readable': '这张照片上没有可识别的内容。',
    'timed-out': '识别用时过长。照片还在，可以重试。',
    'processing-error': '没能识别这张照片。照片还在，可以重试。',
    'overfull-pieces': `未作改动：一道题最多拼入 ${MAX.pieces} 项，请先拆出一些。`,
    'overfull-answerPictures': `未作改动：一道题最多 ${MAX.pieces} 张答案图片，请先移除一些。`,
    'overfull-tags': `未作改动：一道题最多 ${MAX.tags} 个知识点，请先移除一些。`,
    'overfull-text': '未作改动：题目、答案或备注会超出字数上限，请先删减。',
  },
});

function problemOf(error: unknown): Problem {
  if (error instanceof ApiError) return error.code;
  if (error instanceof OverfullError) return `overfull-${error.part}`;
  if (error instanceof PhotoError) return error.failure;
  return error instanceof UnreachableError || error instanceof MediaUnavailableError ? 'unreachable' : 'unknown';
}

export function useDescribeError(): (error: unknown) => string {
  const t = useProblemStrings();
  return useCallback((error) => t(problemOf(error)), [t]);
}
