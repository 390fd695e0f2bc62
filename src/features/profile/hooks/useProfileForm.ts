import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../services/account/useCurrentUser';
import { createProfileSchema, type ProfileInput, type ProfileValues } from '../utils/profileSchema';

export type ProfileForm = UseFormReturn<ProfileInput, unknown, ProfileValues>;

export function useProfileForm(): ProfileForm {
  const { t } = useTranslation('profile');
  const user = useCurrentUser();
  const form = useForm<ProfileInput, unknown, ProfileValues>({
    defaultValues: {
      birthDate: user.birthDate ?? '',
      sex: user.sex ?? '',
      heightCm: user.heightCm?.toString() ?? '',
    },
    resolver: zodResolver(createProfileSchema(t, new Date())),
  });
  const { trigger } = form;
  const { isSubmitted } = form.formState;

  // Error messages are translated during validation, so a change of language validates again.
  useEffect(() => {
    if (isSubmitted) {
      trigger();
    }
  }, [isSubmitted, t, trigger]);

  return form;
}
