package database

import (
	"errors"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// insertBatchSize keeps a statement under PostgreSQL's limit of 65,535 parameters.
const insertBatchSize = 1000

// TakeRow reads one row of query into row. It returns errNotFound if query matches none.
func TakeRow(query *gorm.DB, row any, errNotFound error) error {
	err := query.Take(row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return errNotFound
	}
	return err
}

// InsertRows inserts any number of rows, in batches. Several batches are atomic only if db is a transaction.
func InsertRows[T any](db *gorm.DB, rows []T, onConflict clause.OnConflict) error {
	for batch := range slices.Chunk(rows, insertBatchSize) {
		if err := db.Clauses(onConflict).Create(batch).Error; err != nil {
			return err
		}
	}
	return nil
}
