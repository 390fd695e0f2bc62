package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// registerUUIDEncoding lets pgx send a uuid.UUID as its 16 bytes. By default it reaches them through
// driver.Valuer, a failed binary encoding of the text, and a parse, for every parameter.
func registerUUIDEncoding(typeMap *pgtype.Map) {
	typeMap.TryWrapEncodePlanFuncs = append([]pgtype.TryWrapEncodePlanFunc{tryWrapUUID}, typeMap.TryWrapEncodePlanFuncs...)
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
