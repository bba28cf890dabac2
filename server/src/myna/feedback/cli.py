import typer

app = typer.Typer(help="Read feedback from parents.", no_args_is_help=True)
