// Package testprocess runs servers as child processes on loopback, for interop
// tests and benchmarks.
package testprocess

import (
	"context"
	"fmt"
	"net"
	"os"
	"os/exec"
	"strings"
	"syscall"
	"time"
)

const (
	startTimeout = 60 * time.Second
	stopTimeout  = 10 * time.Second
	pollInterval = 20 * time.Millisecond
)

// Process is a child process that listens on Address.
type Process struct {
	Address string

	command *exec.Cmd
	exited  chan struct{}
}

// FindFreeAddress returns a loopback host and port on which nothing listens.
func FindFreeAddress() (string, error) {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	if err != nil {
		return "", err
	}
	return listener.Addr().String(), listener.Close()
}

// Start runs command and waits until it accepts connections on address. If it
// does not, the error holds its output.
func Start(ctx context.Context, command *exec.Cmd, address string) (*Process, error) {
	outputFile, err := os.CreateTemp("", "tiledrop-process-*.log")
	if err != nil {
		return nil, err
	}
	defer os.Remove(outputFile.Name())
	defer outputFile.Close()
	command.Stdout, command.Stderr = outputFile, outputFile
	if err := command.Start(); err != nil {
		return nil, err
	}
	process := &Process{Address: address, command: command, exited: make(chan struct{})}
	go func() {
		_ = command.Wait()
		close(process.exited)
	}()
	if err := process.waitUntilListening(ctx); err != nil {
		process.Stop()
		output, _ := os.ReadFile(outputFile.Name())
		return nil, fmt.Errorf("start %s on %s: %w\n%s", command.Path, address, err, output)
	}
	return process, nil
}

func (p *Process) waitUntilListening(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, startTimeout)
	defer cancel()
	var dialer net.Dialer
	for {
		if connection, err := dialer.DialContext(ctx, "tcp", p.Address); err == nil {
			return connection.Close()
		}
		select {
		case <-p.exited:
			return fmt.Errorf("process ended with %s", p.command.ProcessState)
		case <-ctx.Done():
			return ctx.Err()
		case <-time.After(pollInterval):
		}
	}
}

// URL returns the HTTP origin of the process.
func (p *Process) URL() string {
	return "http://" + p.Address
}

// Stop sends SIGTERM and waits for the exit. It kills a process that takes
// longer than stopTimeout.
func (p *Process) Stop() {
	_ = p.command.Process.Signal(syscall.SIGTERM)
	select {
	case <-p.exited:
	case <-time.After(stopTimeout):
		p.Kill()
	}
}

// Kill sends SIGKILL and waits for the exit.
func (p *Process) Kill() {
	_ = p.command.Process.Kill()
	<-p.exited
}

// ReadPeakMemoryMiB returns the largest resident set size so far. It needs
// Linux.
func (p *Process) ReadPeakMemoryMiB() (float64, error) {
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", p.command.Process.Pid))
	if err != nil {
		return 0, err
	}
	_, field, _ := strings.Cut(string(status), "VmHWM:")
	var kibibytes float64
	if _, err := fmt.Sscan(field, &kibibytes); err != nil {
		return 0, fmt.Errorf("parse VmHWM: %w", err)
	}
	return kibibytes / 1024, nil
}
