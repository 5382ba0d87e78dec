export const en = {
  entry: { welcome: 'Welcome', email: 'E-mail', password: 'Password', signIn: 'Sign in' },
  errors: {
    wrong_credentials: 'The e-mail address or the password is wrong.',
    foreign_origin: 'Open Chalkbridge at its own web address to sign in.',
    email_taken: 'This address already has an account. Sign in instead.',
    too_many_signups: '300 accounts were made from this network in the last hour. Try again later.',
  },
};

export const vi = {
  entry: { welcome: 'Chào mừng', email: 'Email', password: 'Mật khẩu', signIn: 'Đăng nhập' },
  errors: {
    wrong_credentials: 'Email hoặc mật khẩu không đúng.',
    foreign_origin: 'Hãy mở Chalkbridge tại địa chỉ web chính thức để đăng nhập.',
    email_taken: 'Email này đã có tài khoản. Hãy đăng nhập.',
    too_many_signups: 'Mạng này đã tạo 300 tài khoản trong một giờ qua. Hãy thử lại sau.',
  },
};
