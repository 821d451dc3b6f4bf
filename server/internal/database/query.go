package database

import (
	"errors"

	"gorm.io/gorm"
)

// TakeRow reads one row of query into row. It returns errNotFound if query matches none.
func TakeRow(query *gorm.DB, row any, errNotFound error) error {
	err := query.Take(row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return errNotFound
	}
	return err
}
