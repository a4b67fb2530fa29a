package app

import (
	"net"
	"net/http"
)

// handlerStackBytes is about the stack that a request needs under the middleware.
const handlerStackBytes = 20 << 10

// growStack is a ConnState hook, which net/http calls on a connection's goroutine before its handler.
// The runtime grows a stack by copying it and adjusting every frame. That is much cheaper once here,
// with few frames, than several times under the middleware.
func growStack(_ net.Conn, state http.ConnState) {
	if state == http.StateActive {
		readLargeFrame(0)
	}
}

// readLargeFrame takes index as a parameter so that the compiler keeps frame.
//
//go:noinline
func readLargeFrame(index int) byte {
	var frame [handlerStackBytes]byte
	return frame[index]
}
