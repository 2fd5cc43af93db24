import { createKakaoVerifier } from './auth/kakao';
import { serve } from './serve';

serve(process.env, (settings) => ({
  verifyKakaoToken: createKakaoVerifier(settings.KAKAO_APP_ID),
}));
