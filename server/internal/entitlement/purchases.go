package entitlement

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"yamabiko/server/internal/apierror"
)

const (
	// VerificationInterval is the period of the job that calls VerifyDuePurchases.
	VerificationInterval = time.Minute
	// renewalLeadTime puts the verification before the expiry, so that a renewed plan never lapses.
	renewalLeadTime = 5 * time.Minute
	// maxVerificationDelay bounds how long a refunded plan stays active.
	maxVerificationDelay  = 24 * time.Hour
	verificationBatchSize = 500
)

// Purchases turns verified store purchases into entitlements.
type Purchases struct {
	store    *Store
	verifier PurchaseVerifier
}

// NewPurchases returns Purchases. With a nil verifier it refuses every receipt.
func NewPurchases(store *Store, verifier PurchaseVerifier) *Purchases {
	return &Purchases{store: store, verifier: verifier}
}

// SubmitReceipt assigns the receipt's purchase to the device, and takes it from any other.
func (p *Purchases) SubmitReceipt(ctx context.Context, deviceID uuid.UUID, receipt string) error {
	if p.verifier == nil {
		return apierror.New(http.StatusNotImplemented, "store_not_connected", "this server has no purchase verifier")
	}
	purchase, err := p.verifyReceipt(ctx, receipt)
	if errors.Is(err, ErrInvalidReceipt) {
		return apierror.New(http.StatusUnprocessableEntity, "invalid_receipt", ErrInvalidReceipt.Error())
	}
	if err != nil {
		return err
	}
	if err := p.savePurchase(ctx, deviceID, receipt, purchase); err != nil {
		return err
	}
	if !purchase.ExpiresAt.After(p.store.clock.Now()) {
		return apierror.New(http.StatusGone, "purchase_ended", "the purchase has expired or was refunded")
	}
	return nil
}

func (p *Purchases) savePurchase(ctx context.Context, deviceID uuid.UUID, receipt string, purchase Purchase) error {
	db := p.store.db.WithContext(ctx)
	var previousOwnerIDs []uuid.UUID
	err := db.Model(&Entitlement{}).
		Where("original_transaction_id = ? AND device_id <> ?", purchase.OriginalTransactionID, deviceID).
		Pluck("device_id", &previousOwnerIDs).Error
	if err != nil {
		return fmt.Errorf("find the purchase's owner: %w", err)
	}

	entitlement := p.describePurchase(purchase)
	entitlement.ID = uuid.New()
	entitlement.DeviceID = deviceID
	entitlement.OriginalTransactionID = &purchase.OriginalTransactionID
	entitlement.Receipt = &receipt
	upsert := clause.OnConflict{Columns: []clause.Column{{Name: "original_transaction_id"}}, UpdateAll: true}
	if err := db.Clauses(upsert).Create(&entitlement).Error; err != nil {
		return fmt.Errorf("save purchase: %w", err)
	}
	for _, changedID := range append(previousOwnerIDs, deviceID) {
		ChangedTopic.Publish(ctx, p.store.events, changedID)
	}
	return nil
}

// VerifyDuePurchases asks the store again about each purchase that is due, so that a renewal extends its
// entitlement and a refund ends it. A purchase that fails keeps its expiry and is tried again later.
func (p *Purchases) VerifyDuePurchases(ctx context.Context) error {
	if p.verifier == nil {
		return nil
	}
	var dueEntitlements []Entitlement
	err := p.store.db.WithContext(ctx).Where("verify_at <= ?", p.store.clock.Now()).
		Order("verify_at").Limit(verificationBatchSize).Find(&dueEntitlements).Error
	if err != nil {
		return fmt.Errorf("find purchases to verify: %w", err)
	}
	var errs []error
	for _, entitlement := range dueEntitlements {
		errs = append(errs, p.refreshEntitlement(ctx, entitlement))
	}
	return errors.Join(errs...)
}

func (p *Purchases) refreshEntitlement(ctx context.Context, entitlement Entitlement) error {
	purchase, verificationErr := p.verifyReceipt(ctx, *entitlement.Receipt)
	if verificationErr != nil {
		purchase = Purchase{Tier: entitlement.Tier, ExpiresAt: *entitlement.ExpiresAt}
	}
	err := p.store.db.WithContext(ctx).Model(&Entitlement{ID: entitlement.ID}).Updates(p.describePurchase(purchase)).Error
	if err != nil {
		return fmt.Errorf("update entitlement %s: %w", entitlement.ID, err)
	}
	ChangedTopic.Publish(ctx, p.store.events, entitlement.DeviceID)
	return verificationErr
}

func (p *Purchases) verifyReceipt(ctx context.Context, receipt string) (Purchase, error) {
	purchase, err := p.verifier.VerifyReceipt(ctx, receipt)
	if err != nil {
		return Purchase{}, fmt.Errorf("verify receipt: %w", err)
	}
	if !isPaidTier(purchase.Tier) {
		return Purchase{}, fmt.Errorf("verify receipt: tier %q is not a paid tier", purchase.Tier)
	}
	return purchase, nil
}

// describePurchase returns the entitlement fields that follow the store's record.
func (p *Purchases) describePurchase(purchase Purchase) Entitlement {
	now := p.store.clock.Now()
	// The delay shrinks towards the expiry, and grows again after it while a late renewal is still possible.
	delay := purchase.ExpiresAt.Add(-renewalLeadTime).Sub(now)
	if now.After(purchase.ExpiresAt) {
		delay = now.Sub(purchase.ExpiresAt)
	}
	return Entitlement{
		Tier:       purchase.Tier,
		MaxMembers: maxMembersByTier[purchase.Tier],
		ExpiresAt:  &purchase.ExpiresAt,
		VerifyAt:   new(now.Add(min(max(delay, VerificationInterval), maxVerificationDelay))),
	}
}
