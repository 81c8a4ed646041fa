export interface AdSlotProps {
  onDismiss(): void;
  onReport(): void;
  onOpenPremium(): void;
}
