package offer

import (
	"context"
	"fmt"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
)

// FillHome lists the three newest offers.
func (s *Service) FillHome(ctx context.Context, _ *account.User, summary *api.Home) error {
	err := s.DB.With(ctx).Raw(`
		SELECT id, title, company_name, city, contract_type FROM offers
		WHERE `+isListed+` ORDER BY published_at DESC, id DESC LIMIT 3`,
		s.getToday()).Scan(&summary.NewestOffers).Error
	if err != nil {
		return fmt.Errorf("list newest offers: %w", err)
	}
	return nil
}
