import typer

app = typer.Typer(help="Validate, load and render content.", no_args_is_help=True)
