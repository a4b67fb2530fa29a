package geocoding

import (
	"fmt"

	"gorm.io/gorm"
)

const (
	insertBatchSize = 2000
	nameSeparator   = "|"
)

type placeKind string

const (
	kindSettlement placeKind = "settlement"
	kindLandmark   placeKind = "landmark"
	kindStreet     placeKind = "street"
)

type placeRow struct {
	ID             int `gorm:"autoIncrement:false"`
	Kind           placeKind
	Label          string
	Lat, Lng       float64
	Names          string
	NameTokenCount int
	OwnContext     string
	NearbyContext  string
}

type addressRow struct {
	StreetID    int
	HouseNumber string
	Label       string
	Lat, Lng    float64
	OwnContext  string
}

type wordRow struct {
	Word string
}

func (placeRow) TableName() string   { return "places" }
func (addressRow) TableName() string { return "addresses" }
func (wordRow) TableName() string    { return "place_words" }

// Index holds the searchable content of one extract.
type Index struct {
	places    []placeRow
	addresses []addressRow
	words     []wordRow
}

// CountPlaces returns the number of named places, streets and addresses.
func (index *Index) CountPlaces() int {
	return len(index.places) + len(index.addresses)
}

// ReplaceIndex replaces the stored places with index. It deletes rather than truncates, so that
// searches keep reading the old rows until transaction commits.
func ReplaceIndex(transaction *gorm.DB, index *Index) error {
	if err := replaceRows(transaction, index.places); err != nil {
		return err
	}
	if err := replaceRows(transaction, index.addresses); err != nil {
		return err
	}
	return replaceRows(transaction, index.words)
}

func replaceRows[Row interface{ TableName() string }](transaction *gorm.DB, rows []Row) error {
	var row Row
	if err := transaction.Exec("DELETE FROM " + row.TableName()).Error; err != nil {
		return fmt.Errorf("delete from %s: %w", row.TableName(), err)
	}
	if err := transaction.CreateInBatches(rows, insertBatchSize).Error; err != nil {
		return fmt.Errorf("insert into %s: %w", row.TableName(), err)
	}
	return transaction.Exec("ANALYZE " + row.TableName()).Error
}
