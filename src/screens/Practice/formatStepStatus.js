const REPEAT_KEYS_BY_ATTEMPTS = { 1: 'once', 2: 'twice' };

/** Returns "Planned · Bridges", or "Active · repeated twice" for an active step with attempts. */
export function formatStepStatus(t, { status, situation, attempts }) {
  const detail =
    status === 'active' && attempts > 0
      ? t(`practice:ladder.repeated.${REPEAT_KEYS_BY_ATTEMPTS[attempts] ?? 'many'}`, { attempts })
      : t(`common:situations.${situation}`);
  return t('practice:ladder.status', { status: t(`practice:statuses.${status}`), detail });
}
