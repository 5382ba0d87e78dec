import { CODE_MINUTES } from '@chalkbridge/rules/identity';

const CODE_ADVICE = {
  en: `The code works once, for ${CODE_MINUTES} minutes. Do not share it. If you did not ask for it, you can ignore this e-mail.`,
  vi: `Mã chỉ dùng được một lần, trong ${CODE_MINUTES} phút. Đừng chia sẻ mã với ai. Nếu bạn không yêu cầu mã, hãy bỏ qua thư này.`,
};

const IF_NOT_YOU = {
  en: 'If that was not you, choose “Forgot your password?” on the sign-in screen now, or write to',
  vi: 'Nếu không phải bạn, hãy chọn ngay “Quên mật khẩu?” ở trang đăng nhập, hoặc gửi email đến',
};

const inEachLocale = (wording, write) =>
  Object.fromEntries(
    Object.entries(wording).map(([locale, words]) => [locale, write(words, locale)]),
  );

export function identityLetters({ settings }, codes) {
  const codeLetter = ({ load = codes.mint, ...wording }) => ({
    evenIfUnconfirmed: true,
    load,
    ...inEachLocale(wording, ([subject, lead], locale) => ({ code }) => ({
      subject,
      paragraphs: [lead, code, CODE_ADVICE[locale]],
    })),
  });

  const warning = (wording) => ({
    load: (facts) => facts,
    ...inEachLocale(wording, ([subject, lead], locale) => ({ at }, { localTime }) => ({
      subject,
      paragraphs: [`${lead}\n${localTime(at)}`, `${IF_NOT_YOU[locale]} ${settings.contactEmail}`],
    })),
  });

  return {
    confirmAddress: codeLetter({
      load: (ids, recipient) => !recipient.emailConfirmed && codes.mint(ids),
      en: [
        'Confirm your address for Chalkbridge',
        'Welcome to Chalkbridge. Enter this code in the app to confirm your address:',
      ],
      vi: [
        'Xác nhận email của bạn trên Chalkbridge',
        'Chào mừng bạn đến với Chalkbridge. Hãy nhập mã này vào ứng dụng để xác nhận email:',
      ],
    }),
    changeAddress: codeLetter({
      en: [
        'Your new address for Chalkbridge',
        'Enter this code in the app to move your account to this address:',
      ],
      vi: [
        'Email mới của bạn trên Chalkbridge',
        'Hãy nhập mã này vào ứng dụng để chuyển tài khoản sang email này:',
      ],
    }),
    resetPassword: codeLetter({
      en: [
        'Reset your Chalkbridge password',
        'Enter this code in the app to choose a new password:',
      ],
      vi: ['Đặt lại mật khẩu Chalkbridge', 'Hãy nhập mã này vào ứng dụng để đặt mật khẩu mới:'],
    }),
    passwordChanged: warning({
      en: [
        'Your Chalkbridge password was changed',
        'Your password was changed, and your other devices were signed out.',
      ],
      vi: [
        'Mật khẩu Chalkbridge của bạn đã được đổi',
        'Mật khẩu của bạn đã được đổi và các thiết bị khác đã được đăng xuất.',
      ],
    }),
    addressChangeAsked: warning({
      en: [
        'A request to change your Chalkbridge address',
        'Your password was used to ask for your account to move to another e-mail address.',
      ],
      vi: [
        'Có yêu cầu đổi email Chalkbridge của bạn',
        'Mật khẩu của bạn vừa được dùng để yêu cầu chuyển tài khoản sang email khác.',
      ],
    }),
  };
}
