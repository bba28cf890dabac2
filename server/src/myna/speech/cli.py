import typer

app = typer.Typer(help="Inspect speech synthesis and alignment.", no_args_is_help=True)
