bole: b ao1 l ah1
erlang: er1 l aa1 ng
hailibu: hh ay1 l iy0 b uw1
jingwei: jh ih1 ng w ey1
mencius: m eh1 n sh iy0 ax0 s
tiying: t iy1 y ih1 ng
