"""Development entry point, stand-ins and commands. The kinspoon package never imports this package."""
