package database

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// registerUUID makes connection send a uuid.UUID as its 16 bytes.
// Otherwise pgx formats it, fails to encode that string, and parses it back, for every parameter.
func registerUUID(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	types.TryWrapEncodePlanFuncs = slices.Insert(slices.Clone(types.TryWrapEncodePlanFuncs), 0, tryWrapUUID)
	return nil
}

func tryWrapUUID(value any) (plan pgtype.WrappedEncodePlanNextSetter, nextValue any, isUUID bool) {
	id, isUUID := value.(uuid.UUID)
	if !isUUID {
		return nil, nil, false
	}
	return &uuidEncodePlan{}, pgtype.UUID{Bytes: id, Valid: true}, true
}

type uuidEncodePlan struct{ next pgtype.EncodePlan }

func (p *uuidEncodePlan) SetNext(next pgtype.EncodePlan) { p.next = next }

func (p *uuidEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	return p.next.Encode(pgtype.UUID{Bytes: value.(uuid.UUID), Valid: true}, buffer)
}
