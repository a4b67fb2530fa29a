package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"

	"github.com/schollz/progressbar/v3"
	"gorm.io/gorm"

	"layby/internal/config"
	"layby/internal/database"
	"layby/internal/mapstore"
	"layby/internal/roadgraph"
)

func runImportMap(ctx context.Context, args []string) error {
	options, err := parseImportArguments(args)
	if err != nil {
		return err
	}
	settings, err := config.LoadStorage(os.Environ())
	if err != nil {
		return err
	}
	return runWithDatabase(ctx, settings.DatabaseURL, func(db *gorm.DB) error { return importMap(ctx, db, settings.DataDir, options) })
}

func importMap(ctx context.Context, db *gorm.DB, dataDir string, options mapstore.ImportOptions) error {
	if err := database.CheckMigrated(ctx, db); err != nil {
		return err
	}

	bar := progressbar.NewOptions(100, progressbar.OptionSetWriter(os.Stderr), progressbar.OptionSetPredictTime(false))
	options.OnProgress = func(stage string, fraction float64) {
		if stage != bar.State().Description {
			bar.Describe(stage)
		}
		// A failure to draw the bar must not stop the import.
		_ = bar.Set(int(100 * fraction))
	}
	summary, err := mapstore.New(db, dataDir).Import(ctx, options)
	fmt.Fprintln(os.Stderr)
	if err != nil {
		return err
	}
	fmt.Printf("Imported %s: %d road segments, %d places, driving on the %s. Running servers load it by themselves.\n",
		summary.Name, summary.SegmentCount, summary.PlaceCount, summary.DrivingSide)
	return nil
}

func parseImportArguments(args []string) (mapstore.ImportOptions, error) {
	var options mapstore.ImportOptions
	flags := flag.NewFlagSet("layby import-map [flags] FILE", flag.ExitOnError)
	flags.StringVar(&options.Name, "name", "", "the covered area, as users see it (default: from the file name)")
	flags.StringVar((*string)(&options.DrivingSide), "driving-side", "", "left or right (default: from the direction of the roundabouts)")
	if err := flags.Parse(args); err != nil {
		return options, err
	}
	if flags.NArg() == 0 {
		return options, errors.New("missing argument FILE, an .osm.pbf or OSM XML extract")
	}
	options.Path = flags.Arg(0)
	// Parse stops at FILE, and flags may follow it.
	if err := flags.Parse(flags.Args()[1:]); err != nil {
		return options, err
	}
	if flags.NArg() > 0 {
		return options, fmt.Errorf("unexpected argument %q; import-map takes one FILE", flags.Arg(0))
	}
	switch options.DrivingSide {
	case "", roadgraph.DrivingSideLeft, roadgraph.DrivingSideRight:
		return options, nil
	default:
		return options, fmt.Errorf("-driving-side must be left or right, not %q", options.DrivingSide)
	}
}
