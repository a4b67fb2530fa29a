package practice

import (
	"fmt"
	"runtime/debug"

	"golang.org/x/sync/errgroup"
)

func mapConcurrently[Input, Output any](inputs []Input, convert func(Input) (Output, error)) ([]Output, error) {
	outputs := make([]Output, len(inputs))
	var group errgroup.Group
	for index, input := range inputs {
		group.Go(func() (err error) {
			// The HTTP server recovers only its own goroutine, so a panic here would end the process.
			defer func() {
				if cause := recover(); cause != nil {
					err = fmt.Errorf("panic: %v\n%s", cause, debug.Stack())
				}
			}()
			outputs[index], err = convert(input)
			return err
		})
	}
	return outputs, group.Wait()
}
