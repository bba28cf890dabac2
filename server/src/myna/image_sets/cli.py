import typer

app = typer.Typer(help="Generate cards from photos.", no_args_is_help=True)
