import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** Returns the line under the user's name: their studies or staff role, then their city. */
export function useStudySummary(): string {
  const { t } = useTranslation();
  const { role, studyLevel, city } = useCurrentUser();
  const occupation =
    role === 'student' ? t(`studyLevel.${studyLevel}`) : t(`role.${role}`);
  return city ? `${occupation} · ${city}` : occupation;
}
