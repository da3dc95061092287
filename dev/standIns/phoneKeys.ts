/** Escape closes a dialog or sheet, as Android's back button does. Space presses a tick box or a segment. */
export const handlePhoneKeys = (event: KeyboardEvent): void => {
  const target = event.target as HTMLElement;

  if (event.key === 'Escape') document.querySelector<HTMLElement>('[data-testid=modal-backdrop]')?.click();
  if (event.key === ' ' && target.matches('[role=checkbox], [role=tab]')) {
    event.preventDefault();
    target.click();
  }
};
