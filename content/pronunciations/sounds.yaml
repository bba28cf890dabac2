aha: aa0 hh aa1
ow: aw1
twang: t w ae1 ng
