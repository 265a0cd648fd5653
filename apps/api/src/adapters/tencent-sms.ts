import { ApiError } from '@notebook/domain';
import tencent from 'tencentcloud-sdk-nodejs-sms';
import type { SmsSender } from '../ports/sms-sender.ts';
import { OUTSIDE_TIMEOUT_MS, unavailable } from './outside-service.ts';

export interface TencentSmsOptions {
  secretId: string;
  secretKey: string;
  region: string;
  appId: string;
  signName: string;
  /** Each approved template takes one parameter, the code. */
  templateId: string;
  /** Without it, only mainland numbers are served. */
  abroadTemplateId?: string;
}

const SERVICE = 'The SMS service';
const MAINLAND_PREFIX = '+86';
const UNREACHABLE_NUMBER = new Set([
  'InvalidParameterValue.IncorrectPhoneNumber',
  'FailedOperation.PhoneNumberInBlacklist',
  'LimitExceeded.AppCountryOrRegionInBlacklist',
  'UnsupportedOperation.UnsupportedRegion',
]);

function refusal(code = '', cause: unknown = new Error(code)): ApiError {
  if (UNREACHABLE_NUMBER.has(code)) return new ApiError('unsupported-phone', 'Codes cannot be sent to this number');
  if (/^LimitExceeded\.(PhoneNumber|DeliveryFrequency)/.test(code)) {
    return new ApiError('too-many-requests', 'This number has been sent too many codes');
  }
  return unavailable(SERVICE, cause);
}

export function createTencentSms(options: TencentSmsOptions, url = 'https://sms.tencentcloudapi.com'): SmsSender {
  const { protocol, host } = new URL(url);
  const client = new tencent.sms.v20210111.Client({
    credential: { secretId: options.secretId, secretKey: options.secretKey },
    region: options.region,
    profile: { httpProfile: { protocol: `${protocol}//`, endpoint: host, reqTimeout: OUTSIDE_TIMEOUT_MS / 1000 } },
  });

  return {
    async sendCode(phone, code) {
      const mainland = phone.startsWith(MAINLAND_PREFIX);
      const templateId = mainland ? options.templateId : options.abroadTemplateId;
      if (!templateId) throw new ApiError('unsupported-phone', 'Codes are sent to mainland China numbers only');

      const reply = await client
        .SendSms({
          PhoneNumberSet: [phone],
          SmsSdkAppId: options.appId,
          TemplateId: templateId,
          TemplateParamSet: [code],
          // A mainland signature is not approved for use abroad, where none is needed.
          ...(mainland && { SignName: options.signName }),
        })
        .catch((error: { code?: string }) => {
          throw refusal(error.code, error);
        });

      // A failed send is reported inside a successful reply.
      const outcome = reply.SendStatusSet?.[0]?.Code;
      if (outcome !== 'Ok') throw refusal(outcome);
    },
  };
}
